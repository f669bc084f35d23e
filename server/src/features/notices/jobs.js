import { sendNotice } from './sendNotice.js';

export const noticeJobs = [{ name: 'send_notice', run: sendNotice }];
