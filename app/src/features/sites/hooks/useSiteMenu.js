import { useNavigation } from '@react-navigation/native';
import { countOf } from '@zonebook/domain/words';
import { announce } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import useMenu from '../../../components/useMenu';
import { useRemoveSiteMutation, useUpdateSiteMutation } from '../api/sitesApi';

const archiveQuestion = site => ({
  title: `Archive ${site.label}?`,
  message:
    'It has interventions, so it can’t be deleted. An archived site keeps its history, takes no new work, and can be restored.',
  warning:
    site.upcoming.length > 0 &&
    `${countOf(site.upcoming.length, 'open job')} here will stay planned.`,
  yes: 'Archive',
});

function deleteQuestion(site) {
  const fileCount = site.systems.reduce(
    (sum, system) => sum + system.fileCount,
    0,
  );

  return {
    title: `Delete ${site.label}?`,
    message: `${countOf(site.systemCount, 'system')} and ${countOf(fileCount, 'file')} go with it. This can’t be undone.`,
    yes: 'Delete',
    isDestructive: true,
  };
}

export default function useSiteMenu(site) {
  const navigation = useNavigation();
  const openMenu = useMenu();
  const confirm = useConfirm();
  const [updateSite] = useUpdateSiteMutation();
  const [removeSite] = useRemoveSiteMutation();

  async function remove(question, doneMessage) {
    if (!(await confirm(question))) return;

    const isRemoved = await announce(removeSite(site.id).unwrap(), doneMessage);
    if (isRemoved && navigation.isFocused()) navigation.goBack();
  }

  return () =>
    openMenu(site.label, [
      {
        icon: 'create-outline',
        title: 'Edit site',
        onPress: () => navigation.navigate('SiteForm', { site }),
      },
      site.archived && {
        icon: 'arrow-undo-outline',
        title: 'Restore site',
        onPress: () =>
          announce(
            updateSite({ id: site.id, archived: false }).unwrap(),
            'Site restored',
          ),
      },
      site.hasInterventions &&
        !site.archived && {
          icon: 'archive-outline',
          title: 'Archive site',
          onPress: () => remove(archiveQuestion(site), 'Site archived'),
        },
      !site.hasInterventions && {
        icon: 'trash-outline',
        tone: 'danger',
        title: 'Delete site',
        onPress: () => remove(deleteQuestion(site), 'Site deleted'),
      },
    ]);
}
