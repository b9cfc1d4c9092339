import type { Profile, ProfileUpdate, SessionLimits } from '@paraphe/schema';
import { baseApi } from './baseApi';

export const profileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<Profile, void>({
      query: () => ({ url: '/api/me' }),
      providesTags: ['Profile'],
    }),
    updateProfile: build.mutation<Profile, ProfileUpdate>({
      query: data => ({ method: 'patch', url: '/api/me', data }),
      // The server renders alerts in the profile's language.
      invalidatesTags: profile => (profile ? ['Profile', 'Alerts'] : []),
    }),
    extendSession: build.mutation<SessionLimits, void>({
      query: () => ({ method: 'post', url: '/api/session/extend', data: {} }),
    }),
  }),
});

export const { useGetProfileQuery } = profileApi;
