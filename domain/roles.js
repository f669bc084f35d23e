export const ROLE_LABELS = {
  admin: 'Administrator',
  manager: 'Manager',
  technician: 'Technician',
  office: 'Office',
};

export const ROLES = Object.keys(ROLE_LABELS);

/** An administrator can do all that a manager can. */
export const MANAGERS = ['admin', 'manager'];

/** Office sees interventions and reports, but no technical file. */
export const FILE_READERS = [...MANAGERS, 'technician'];

export const isManager = member => MANAGERS.includes(member.role);
export const isTechnician = member => member.role === 'technician';

export const coversSite = ({ siteScope }, siteId) =>
  !siteScope || siteScope.includes(siteId);
