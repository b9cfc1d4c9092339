import type {
  BiometricSignInRequest,
  ChallengeRequest,
  ChallengeResponse,
  CustomTokenResponse,
  EnrolmentRequest,
  EnrolmentResponse,
  SendCodeResponse,
  SignInRequest,
  SignInResponse,
} from '@paraphe/schema';
import { baseApi } from './baseApi';

/** Keeps a mutation's tokens out of the store. */
export const UNTRACKED = { track: false };

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation<SignInResponse, SignInRequest>({
      query: data => ({ method: 'post', url: '/signIn', data }),
    }),
    requestChallenge: build.mutation<ChallengeResponse, ChallengeRequest>({
      query: data => ({ method: 'post', url: '/signIn/challenge', data }),
    }),
    answerChallenge: build.mutation<CustomTokenResponse, BiometricSignInRequest>({
      query: data => ({ method: 'post', url: '/signIn/biometric', data }),
    }),
    sendOneTimeCode: build.mutation<SendCodeResponse, void>({
      query: () => ({ method: 'post', url: '/enrolDevice/send-code', data: {} }),
    }),
    confirmEnrolment: build.mutation<EnrolmentResponse, EnrolmentRequest>({
      query: data => ({ method: 'post', url: '/enrolDevice/confirm', data }),
    }),
  }),
});

export const { useSendOneTimeCodeMutation } = authApi;
