import { subMinutes } from 'date-fns/subMinutes';
import { START_WINDOW_MINUTES } from './limits.js';
import { MANAGERS } from './roles.js';

export const STATUS_LABELS = {
  planned: 'Planned',
  notified: 'Notified',
  in_progress: 'In progress',
  completed: 'Completed',
  invoiced: 'Invoiced',
  cancelled: 'Cancelled',
};

export const STATUSES = Object.keys(STATUS_LABELS);
export const OPEN_STATUSES = ['planned', 'notified', 'in_progress'];

/** Every way a status can change. The server alone makes `notify`. */
export const MOVES = {
  notify: { from: ['planned'], to: 'notified', by: [] },
  reschedule: { from: OPEN_STATUSES, to: 'planned', by: MANAGERS },
  start: {
    from: ['planned', 'notified'],
    to: 'in_progress',
    by: ['technician'],
  },
  // A Submit made offline may arrive after a move made the job planned again.
  submit: { from: OPEN_STATUSES, to: 'completed', by: ['technician'] },
  acceptReport: {
    from: [...OPEN_STATUSES, 'cancelled'],
    to: 'completed',
    by: MANAGERS,
  },
  cancel: { from: OPEN_STATUSES, to: 'cancelled', by: MANAGERS },
  invoice: { from: ['completed'], to: 'invoiced', by: ['office'] },
};

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

export const statusAllows = (status, move) => MOVES[move].from.includes(status);

export const canMove = (member, intervention, move) =>
  MOVES[move].by.includes(member.role) &&
  statusAllows(intervention.status, move);

export const earliestStart = ({ start }) =>
  subMinutes(start, START_WINDOW_MINUTES);
