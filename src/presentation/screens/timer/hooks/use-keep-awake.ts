import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApp } from '@presentation/base/hooks/app-context';

/** Keeps the screen on while the calling screen is focused, not while it lies under another. */
export function useKeepAwake(): void {
  const { device } = useApp().services;
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? device.keepScreenAwake() : undefined), [device, isFocused]);
}
