import type { Profile, ProfileEdit, SignInRequest } from '@trundle/shared/api/account';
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
      // With no signal the token cannot be revoked, but its only copy is destroyed all the same.
      async queryFn(_, context) {
        await send(context, 'POST /v1/auth/sign-out');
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
