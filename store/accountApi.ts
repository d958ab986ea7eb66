import type { Profile, ProfileEdit, SignInRequest } from '@trundle/shared/api/account';
import { enqueueRevocation, isTokenRevoked } from '../services/pendingRevocations';
import { api, forgetPerson, route, send, type Extra } from './api';
import { signedIn } from './session';

const profileApi = api.injectEndpoints({
  endpoints: build => ({
    profile: build.query({ ...route('GET /v1/profile'), providesTags: ['Profile'] }),
  }),
});

const profileReceived = (value: Profile) =>
  profileApi.util.upsertQueryEntries([{ endpointName: 'profile', arg: undefined, value }]);

const accountApi = profileApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation(route('POST /v1/auth/code')),
    signIn: build.mutation<null, SignInRequest>({
      async queryFn(body, context) {
        const { data, error } = await send(context, 'POST /v1/auth/sign-in', { body });
        if (error) return { error };
        await (context.extra as Extra).credentials.keepToken(data.token);
        context.dispatch(profileReceived(data.profile));
        context.dispatch(signedIn());
        return { data: null };
      },
      invalidatesTags: ['Orders'],
    }),
    signOut: build.mutation<null, void>({
      // The device is signed out whether or not the request succeeds.
      async queryFn(_, context) {
        const { services, credentials } = context.extra as Extra;
        const secrets = credentials.current();
        const result = await send(context, 'POST /v1/auth/sign-out');
        if (!isTokenRevoked(result))
          await enqueueRevocation(services.secureStore, secrets).catch(services.reportCrash);
        await forgetPerson(context, 'signed_out');
        return { data: null };
      },
    }),
    editProfile: build.mutation<Profile, ProfileEdit>({
      async queryFn(body, context) {
        const result = await send(context, 'PATCH /v1/profile', { body });
        if (result.data) context.dispatch(profileReceived(result.data));
        return result;
      },
    }),
  }),
});

export const {
  useProfileQuery,
  useRequestCodeMutation,
  useSignInMutation,
  useSignOutMutation,
  useEditProfileMutation,
} = accountApi;
