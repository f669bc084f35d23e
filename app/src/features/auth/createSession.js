import { openWorkspace } from '../../runtime/openWorkspace';
import { api } from '../../store/api';
import { DOWNLOADS_FOLDER } from '../offline/createDownloads';
import { snapshotDropped } from '../offline/syncSlice';
import { profileLoaded, sessionEnded } from './sessionSlice';

const PROFILE_KEY = 'profile';

const hasLostSites = (before, after) =>
  Boolean(after.siteScope) &&
  (!before.siteScope ||
    before.siteScope.some(id => !after.siteScope.includes(id)));

const hasLostAccess = (before, after) =>
  before.role !== after.role || hasLostSites(before, after);

const isSameAccount = (before, after) =>
  before.member.id === after.member.id &&
  before.company.id === after.company.id;

/** Begins, restores and ends the member's stay on this phone. */
export function createSession(runtime) {
  const { device, store } = runtime;

  const saveProfile = profile =>
    device.settings.setItem(PROFILE_KEY, JSON.stringify(profile));

  async function open(token, profile) {
    runtime.workspace = await openWorkspace(runtime, {
      token,
      memberId: profile.member.id,
    });
    store.dispatch(profileLoaded(profile));
    runtime.workspace.start();
  }

  /** The queue and its files are not among these: unsent work waits for its owner. */
  async function eraseTraces() {
    await Promise.allSettled([
      device.settings.removeItem(PROFILE_KEY),
      device.secrets.forgetToken(),
      device.cache.clear(),
      device.files.removeFolder(DOWNLOADS_FOLDER),
      device.sharing.forgetCopies(),
      device.push.clear(),
    ]);
  }

  async function eraseCopies(workspace) {
    await Promise.all([device.cache.clear(), workspace.downloads.removeAll()]);
    store.dispatch(snapshotDropped());
    store.dispatch(api.util.resetApiState());
  }

  async function end(reason) {
    const { workspace } = runtime;
    if (!workspace) return;

    runtime.workspace = null;
    await workspace.close();
    await eraseTraces();
    store.dispatch(sessionEnded(reason));
    store.dispatch(api.util.resetApiState());
  }

  return {
    end,

    async restore() {
      const [token, profile] = await Promise.all([
        device.secrets.readToken(),
        device.settings.getItem(PROFILE_KEY),
      ]);
      if (token && profile) return open(token, JSON.parse(profile));

      // A token outlives an uninstall, and a sign-out may have been cut short.
      await eraseTraces();
      store.dispatch(sessionEnded());
    },

    async begin({ token, ...profile }) {
      // A full phone may have kept the last member's, which must never meet this token.
      await device.settings.removeItem(PROFILE_KEY);
      await device.cache.clear();
      await device.secrets.saveToken(token);
      await saveProfile(profile);
      await open(token, profile);
    },

    /** Takes the server's latest word on the member, the company or both. */
    async update(changes) {
      const before = store.getState().session;
      const profile = {
        member: changes.member ?? before.member,
        company: changes.company ?? before.company,
      };
      const { workspace } = runtime;
      // A slow reply may be for a member who has signed out since.
      if (!workspace || !isSameAccount(before, profile)) return;

      const isUnchanged =
        JSON.stringify(profile) ===
        JSON.stringify({ member: before.member, company: before.company });
      if (isUnchanged) return;

      store.dispatch(profileLoaded(profile));
      // Erased before the profile is saved, so that after a kill the loss is noticed again.
      if (hasLostAccess(before.member, profile.member))
        await eraseCopies(workspace);
      if (runtime.workspace === workspace) await saveProfile(profile);
    },

    signOut() {
      // With no signal the server cannot be told, and the phone still forgets the token.
      runtime.workspace
        .http({ method: 'post', url: '/auth/logout' })
        .catch(() => {});
      return end();
    },
  };
}
