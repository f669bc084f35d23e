import { useState } from 'react';
import { destinationOf } from '../features/attachments/hooks/usePicks';
import { useRuntime, WorkspaceContext } from '../runtime/useRuntime';
import useStayingFresh from '../runtime/useStayingFresh';
import { MEMBER_SCREENS } from './memberScreens';
import ThemedStack from './ThemedStack';

/** Files that were picked before the app was killed bring their Add screen back. */
function openingState(queue) {
  const pick = queue.all().find(item => item.state === 'picked');

  return (
    pick && {
      routes: [
        { name: 'Tabs' },
        { name: 'AddFiles', params: destinationOf(pick) },
      ],
    }
  );
}

export default function MemberNavigator() {
  const runtime = useRuntime();
  const [workspace] = useState(runtime.workspace);
  const [initialState] = useState(() => openingState(workspace.queue));

  useStayingFresh();

  return (
    <WorkspaceContext value={workspace}>
      <ThemedStack screens={MEMBER_SCREENS} initialState={initialState} />
    </WorkspaceContext>
  );
}
