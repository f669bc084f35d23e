import { attachmentTitle } from '@zonebook/domain/attachments';
import { isFile } from './queue/turns';

const STEP_TITLES = {
  start: 'Start of the visit',
  draft: 'Report draft',
  submit: 'Signed report',
};

export const itemTitle = item =>
  isFile(item) ? attachmentTitle(item.payload) : STEP_TITLES[item.type];
