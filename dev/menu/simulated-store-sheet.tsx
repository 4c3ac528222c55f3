import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@presentation/base/widgets/buttons/button';
import { AppText } from '@presentation/base/widgets/text/app-text';

import type { DevEnvironment } from '../create-dev-environment';
import { DevPanel } from './dev-panel';

export function SimulatedStoreSheet({ storeSheet }: Pick<DevEnvironment, 'storeSheet'>): ReactElement | null {
  const request = useStore(storeSheet, (state) => state.request);
  if (!request) return null;

  const respond = (isConfirmed: boolean): void => {
    storeSheet.setState({ request: null });
    request.respond(isConfirmed);
  };
  return (
    <DevPanel title="Simulated store" onClose={() => respond(false)}>
      <AppText color="textSecondary">{`${request.product.productId} for ${request.product.localizedPrice}. Nothing is charged.`}</AppText>
      <Button label="Confirm purchase" onPress={() => respond(true)} />
      <Button variant="outlined" label="Cancel purchase" onPress={() => respond(false)} />
    </DevPanel>
  );
}
