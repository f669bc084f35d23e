import { SYSTEM_TYPE_LABELS } from '@zonebook/domain/systems';
import { joinFacts } from '@zonebook/domain/words';

/** A queue item, in the shape of the attachment that it is to become. */
export const fileOfItem = item =>
  item.receipt ?? {
    ...item.payload,
    id: item.id,
    filePath: item.filePath,
    uploadState: item.state,
    refusal: item.error,
  };

/** "Mill Lane Depot · CCTV": where a file or a report belongs. */
export const placeOf = (site, system) =>
  joinFacts(site.label, SYSTEM_TYPE_LABELS[system.type]);
