import { useEffect, useState } from 'react';

import type { AppLifecycle, Device, DeviceLocale } from '@domain/device/device-ports';

/** Reads the locale again on return to the foreground, because Android keeps the app running when it changes. */
export function useDeviceLocale(device: Device, lifecycle: AppLifecycle | undefined): DeviceLocale {
  const [locale, setLocale] = useState(device.getLocale);

  useEffect(
    () =>
      lifecycle?.subscribe((isForeground) => {
        if (!isForeground) return;
        const currentLocale = device.getLocale();
        if (JSON.stringify(currentLocale) !== JSON.stringify(locale)) setLocale(currentLocale);
      }),
    [device, lifecycle, locale],
  );

  return locale;
}
