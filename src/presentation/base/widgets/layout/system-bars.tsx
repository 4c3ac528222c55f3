import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useTheme } from '@presentation/base/theme/theme-context';

/** Matches the status bar and the root view to the theme of the focused screen. */
export function SystemBars(): ReactElement | null {
  const { scheme, colors } = useTheme();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) void setBackgroundColorAsync(colors.background);
  }, [isFocused, colors.background]);

  return isFocused ? <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} /> : null;
}
