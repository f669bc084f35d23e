import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDevice, useWorkspace } from '../../../runtime/useRuntime';
import { useIsOffline } from '../../../store/connection';
import { savedNameFor } from '../copies';
import { pathOfCopy } from '../createDownloads';

/**
 * Gives `{ uri, error, refetch }` for a copy of a file, downloading it if the phone has none.
 * A file that is still in the queue is read from its `filePath`.
 */
export default function useCopy(file, copy) {
  const { files } = useDevice();
  const { downloads } = useWorkspace();
  const isOffline = useIsOffline();
  const [error, setError] = useState(null);
  const [retries, setRetries] = useState(0);

  const savedName = useSelector(state =>
    savedNameFor(state.downloads, file, copy),
  );
  const path = file.filePath ?? (savedName && pathOfCopy(savedName));
  const { name, url, sizeBytes } = copy ?? {};

  useEffect(() => {
    if (name && !path)
      downloads.ensure({ name, url, sizeBytes }).catch(setError);
  }, [downloads, name, url, sizeBytes, path, isOffline, retries]);

  function refetch() {
    setError(null);
    setRetries(retries + 1);
  }

  return { uri: path && files.uriOf(path), error, refetch };
}
