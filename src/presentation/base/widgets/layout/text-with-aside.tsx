import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './stack';

/** At the default text size. */
const MIN_TEXT_WIDTH = 110;

/** Text with a figure or a gauge beside it, which moves under the text when the text size leaves too little room. */
export function TextWithAside({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isSpread gap="md">
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>{children}</View>
      {aside}
    </Row>
  );
}
