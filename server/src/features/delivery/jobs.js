import { addJob } from '../../jobs/addJob.js';
import { deliverReport } from './deliverReport.js';

export const deliverReportLater = (tx, id) =>
  addJob(tx, 'deliver_report', { id });

export const deliveryJobs = [{ name: 'deliver_report', run: deliverReport }];
