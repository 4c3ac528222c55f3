import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Phase } from '@domain/plan/phase';

/** Tells a screen reader about each phase change. The time displays are not live regions. */
export function usePhaseAnnouncement(phase: Phase | null): void {
  const { t } = useTranslation();
  useEffect(() => {
    if (phase) AccessibilityInfo.announceForAccessibility(t(`phase.${phase}`));
  }, [phase, t]);
}
