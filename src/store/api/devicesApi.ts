import type { BiometricKeyRequest, Device, DeviceUpdate } from '@paraphe/schema';
import { baseApi } from './baseApi';
import { loadAllPages } from './pagination';

export const devicesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDevices: build.query<Device[], void>({
      queryFn: (_argument, _api, _options, baseQuery) =>
        loadAllPages(baseQuery, { url: '/api/devices' }),
      providesTags: ['Devices'],
    }),
    updateDevice: build.mutation<Device, DeviceUpdate & { deviceId: string }>({
      query: ({ deviceId, ...data }) => ({
        method: 'patch',
        url: `/api/devices/${deviceId}`,
        data,
      }),
    }),
    setBiometricKey: build.mutation<Device, BiometricKeyRequest & { deviceId: string }>({
      query: ({ deviceId, ...data }) => ({
        method: 'put',
        url: `/api/devices/${deviceId}/biometric-key`,
        data,
      }),
    }),
    revokeDevice: build.mutation<unknown, string>({
      query: deviceId => ({ method: 'post', url: `/api/devices/${deviceId}/revoke`, data: {} }),
      invalidatesTags: ['Devices'],
    }),
  }),
});

export const { useListDevicesQuery } = devicesApi;
