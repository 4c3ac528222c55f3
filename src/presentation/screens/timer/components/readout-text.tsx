import { createContext, use, type ReactElement } from 'react';

import { AppText, type AppTextProps } from '@presentation/base/widgets/text/app-text';

const MIN_FONT_SIZE = 12;
const LINE_HEIGHT_RATIO = 1.26;

/** The factor that fits the readout, designed for a 390 pt wide phone, to the room that it has. */
export const ReadoutScaleContext = createContext(1);

/** Text that is sized by the screen and not by the system text size, because it already fills the screen. */
export function ReadoutText({ size, style, ...props }: AppTextProps & { size: number }): ReactElement {
  const fontSize = Math.max(MIN_FONT_SIZE, size * use(ReadoutScaleContext));
  return (
    <AppText
      variant="header"
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
      {...props}
    />
  );
}
