import { tooLargeMessage } from '@zonebook/domain/attachments';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { Image } from 'expo-image';
import ActionButton from '../../../components/ActionButton';
import Card from '../../../components/Card';
import Labelled from '../../../components/fields/Labelled';
import Row from '../../../components/Row';
import { announce } from '../../../components/toasts';
import useMenu from '../../../components/useMenu';
import { useRuntime } from '../../../runtime/useRuntime';
import { useTheme } from '../../../theme/useTheme';
import { useCompany } from '../../auth/hooks/useSession';
import { originalOf } from '../../offline/copies';
import useCopy from '../../offline/hooks/useCopy';
import {
  useRemoveLogoMutation,
  useUploadLogoMutation,
} from '../api/companyApi';

const PICKED_LOGO = 'picked-logo';

function Logo({ storageKey }) {
  const { colors } = useTheme();
  const file = { storageKey, mime: 'image/png' };
  const { uri } = useCopy(file, originalOf(file));

  return (
    <Card style={{ backgroundColor: colors.paper }}>
      <Image
        source={uri && { uri }}
        accessibilityLabel="Your logo"
        contentFit="contain"
        cachePolicy="memory"
        style={{ height: 56 }}
      />
    </Card>
  );
}

/** A logo is saved as soon as it is chosen. */
export default function LogoField() {
  const { device, session } = useRuntime();
  const { logoPath } = useCompany();
  const openMenu = useMenu();
  const [uploadLogo, { isLoading }] = useUploadLogoMutation();
  const [removeLogo] = useRemoveLogoMutation();

  const apply = async request =>
    session.update({ company: await request.unwrap() });

  async function pickFrom(source) {
    const { files, pickers } = device;
    const [pick] = await pickers[source]({ limit: 1 });
    if (!pick) return;
    if (pick.sizeBytes > MAX_BYTES.logo)
      throw new Error(
        tooLargeMessage(pick.fileName, pick.sizeBytes, MAX_BYTES.logo),
      );
    if (pick.error) throw new Error(`${pick.fileName} could not be read.`);

    await files.remove(PICKED_LOGO);
    await files.takeIn(pick.uri, PICKED_LOGO);
    await apply(
      uploadLogo(await files.formPart(PICKED_LOGO, 'application/octet-stream')),
    );
    await files.remove(PICKED_LOGO);
  }

  const choose = () =>
    openMenu('Choose a logo', [
      {
        icon: 'images-outline',
        title: 'Gallery',
        onPress: () => announce(pickFrom('gallery')),
      },
      {
        icon: 'folder-open-outline',
        title: 'Files',
        onPress: () => announce(pickFrom('files')),
      },
    ]);

  return (
    <Labelled
      label="Logo"
      hint={!logoPath && 'Without one, reports show the company’s name.'}
    >
      {logoPath && <Logo storageKey={logoPath} />}
      <Row>
        <ActionButton
          icon="image-outline"
          title={logoPath ? 'Change logo' : 'Add a logo'}
          busy={isLoading}
          onPress={choose}
        />
        {logoPath && (
          <ActionButton
            icon="trash-outline"
            title="Remove logo"
            onPress={() => announce(apply(removeLogo()))}
          />
        )}
      </Row>
    </Labelled>
  );
}
