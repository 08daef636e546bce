import { createContext, use } from 'react';

import type { FirebaseServices } from './firebase';
import type { MediaStore } from './mediaStore';

/** Everything that reaches outside the device. An entry point builds it and passes it to `App`. */
export interface Services extends FirebaseServices {
  mediaStore: MediaStore;
  /** The address of the web app. Invitations link to it, because every device can open it. */
  webAppUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
