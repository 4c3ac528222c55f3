import type { ReactElement } from 'react';

import { AppText } from './app-text';

/** A longer name would take over three lines of a small screen in the large size. */
const MAX_LARGE_TITLE_LENGTH = 30;

export function PageTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'header' : 'title'}>
      {title}
    </AppText>
  );
}
