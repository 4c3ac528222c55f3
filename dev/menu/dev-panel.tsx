import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, radii, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { Row } from '@presentation/base/widgets/layout/stack';
import { AppText } from '@presentation/base/widgets/text/app-text';

interface DevPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The app's `Sheet` needs the app's navigator and keyboard provider, which the dev tools are outside of. */
export function DevPanel({ title, onClose, children }: DevPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      />
      <View style={[styles.panel, { backgroundColor: colors.background, bottom: insets.bottom + spacing.sm }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Row isSpread>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            <IconButton icon="close" color="textSecondary" label="Close" onPress={onClose} />
          </Row>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  panel: { ...contentColumn, position: 'absolute', width: '96%', maxHeight: '88%', borderRadius: radii.largeCard },
  content: { gap: spacing.sm, padding: spacing.lg },
});
