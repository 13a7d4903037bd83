import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Login } from '../../domain/accounts/credentials';
import {
  hasCompany,
  signedInSchema,
  type Account,
  type SignedIn,
} from '../../domain/accounts/user';
import type { Api } from '../services/api';
import { getMe, login, logout } from '../services/auth';
import type { Environment } from '../sync/environment';
import { ifPossible, storing } from '../sync/failure';
import { sameJson } from '../sync/memo';
import { oneAtATime } from '../sync/storage/oneAtATime';
import { parseJson } from '../sync/storage/parseJson';
import { Workspace } from '../sync/Workspace';
import { openDrafts, type Drafts } from './drafts';

/** Token and user are one value in the vault, so no crash can pair one's work with another's token. */
const storedSchema = signedInSchema.extend({ token: z.string().nullable() });
type Stored = z.infer<typeof storedSchema>;

const TOPIC = 'session';

export interface SessionState {
  /** `expired`: the server ended the session. `fieldOnly`: a pickup carries on in spite of that. */
  status: 'starting' | 'signedOut' | 'noCompany' | 'signedIn' | 'expired' | 'fieldOnly';
  user: Account | null;
  fieldJobId: string | null;
  api: Api;
  workspace: Workspace | null;
  drafts: Drafts | null;
}

/** Who is signed in on this device. It opens and closes their workspace, in step with other tabs. */
export function createSession(env: Environment, server: Pick<Api, 'address' | 'adapter'>) {
  const { token: vault, siblings } = env.device;
  const nobody = { user: null, fieldJobId: null, api: server, workspace: null, drafts: null };
  const store = createStore<SessionState>(() => ({ ...nobody, status: 'starting' }));
  const inTurn = oneAtATime();

  async function open({ token, user }: Stored): Promise<SessionState> {
    const api: Api = { ...server, token, onUnauthorized: () => void expire(token) };
    const refresh = () => void ifPossible(refreshUser(api));
    if (!hasCompany(user)) {
      if (token) refresh();
      return { ...nobody, user, api, status: token ? 'noCompany' : 'expired' };
    }
    const workspace = new Workspace(env, user, api, refresh);
    const [drafts] = await Promise.all([openDrafts(workspace.locker), workspace.open()]);
    const status = token ? 'signedIn' : 'expired';
    return { ...nobody, status, user, api: workspace.api, workspace, drafts };
  }

  async function become(next: Stored | undefined): Promise<void> {
    const { api, user, workspace } = store.getState();
    const sameAccess =
      next && next.token === api.token && next.user.id === user?.id && next.user.role === user.role;
    if (sameAccess) return store.setState({ user: next.user });
    // What was read under one token or role is not shown under another. Unsent work stays.
    await workspace?.close();
    if (api.token) await workspace?.eraseWhatWasRead();
    store.setState(next ? await open(next) : { ...nobody, status: 'signedOut' });
  }

  async function save(next: Stored | undefined): Promise<void> {
    await storing(next ? vault.write(JSON.stringify(next)) : vault.clear());
    siblings.announce(TOPIC);
  }

  async function enter(next: Stored | undefined): Promise<void> {
    await save(next);
    await become(next);
  }

  const restore = () => inTurn(async () => become(parseJson(await vault.read(), storedSchema)));

  /** A late reply to an earlier token must not touch whoever is signed in now, in any tab. */
  const whileCurrent = (token: Api['token'], work: (stored: Stored) => Promise<void>) =>
    inTurn(async () => {
      const stored = parseJson(await vault.read(), storedSchema);
      await (token && stored?.token === token ? work(stored) : become(stored));
    });

  const expire = (token: Api['token']) =>
    whileCurrent(token, async ({ user }) => {
      await ifPossible(save({ user, token: null }));
      await become({ user, token: null });
    });

  const replaceUser = (token: Api['token'], user: Account) =>
    whileCurrent(token, (stored) => enter({ ...stored, user }));

  async function refreshUser(api: Api): Promise<void> {
    const user = await getMe(api);
    if (!sameJson(user, store.getState().user)) await replaceUser(api.token, user);
  }

  const adopt = (signedIn: SignedIn) => inTurn(() => enter(signedIn));

  const actions = {
    adopt,
    adoptUser: (user: Account) => replaceUser(store.getState().api.token, user),
    signIn: async (credentials: Login) => adopt(await login(server, credentials)),
    async signOut(): Promise<void> {
      const { token } = store.getState().api;
      await inTurn(() => enter(undefined));
      if (token) void ifPossible(logout({ ...server, token }));
    },
    continueFieldWork(jobId: string): void {
      if (store.getState().status !== 'expired') return;
      store.setState({ status: 'fieldOnly', fieldJobId: jobId });
    },
    leaveFieldWork(): void {
      if (store.getState().status !== 'fieldOnly') return;
      store.setState({ status: 'expired', fieldJobId: null });
    },
  };

  let stopListening: (() => void) | undefined;
  return {
    store,
    actions,
    start(): Promise<void> {
      stopListening = siblings.listen((topic) => topic === TOPIC && void restore());
      return restore();
    },
    stop(): Promise<void> {
      stopListening?.();
      return inTurn(async () => {
        await store.getState().workspace?.close();
        store.setState({ ...nobody, status: 'starting' });
      });
    },
  };
}

export type Session = ReturnType<typeof createSession>;
