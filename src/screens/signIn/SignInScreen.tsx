import { observer } from 'mobx-react-lite';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddress } from '../../domain/connection/address';
import { isApiError } from '../../domain/errors/ApiError';
import { SECOND_MS } from '../../domain/time';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { SignedOutScreenProps } from '../routes';
import { MobileDataHint } from '../shared/discovery/MobileDataHint';
import { OtherAddressOffer } from '../shared/discovery/OtherAddressOffer';
import { LoadStatus } from '../shared/loading/LoadStatus';
import { SessionEndNotice } from '../shared/session/SessionEndNotice';
import { useAppStores } from '../shared/storeContexts';
import { WriteBanners } from '../shared/writes/WriteBanners';
import { SignInForm } from './SignInForm';

/** Keeps the user list current, and detects a controller that has moved. */
const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

export const SignInScreen = observer(function SignInScreen({
  navigation,
  route,
}: SignedOutScreenProps<'SignIn'>) {
  const { controller, userName } = route.params;
  const { authenticationStore, deviceStore } = useAppStores();
  const { isForeground } = deviceStore;
  const infoResource = useMemo(
    () => authenticationStore.createInfoResource(controller),
    [authenticationStore, controller],
  );
  useEffect(() => {
    if (!isForeground) {
      return;
    }
    void infoResource.loadValue();
    const timer = setInterval(() => void infoResource.refreshValue(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [infoResource, isForeground]);

  const { value: info, error } = infoResource;
  return (
    <Screen banner={<WriteBanners />}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {controller.name}
        </Text>
        <Text variant="detail" color="secondaryText">
          {formatAddress(controller)}
        </Text>
      </View>
      <SessionEndNotice controllerId={controller.id} />
      <LoadStatus
        isIncomplete={info === null}
        error={error}
        onRetry={() => void infoResource.loadValue()}
      />
      {error !== null && (
        <OtherAddressOffer
          controller={controller}
          onSelect={(foundController) => navigation.setParams({ controller: foundController })}
        />
      )}
      {isApiError(error, 'network', 'timeout') && <MobileDataHint />}
      {info && (
        <SignInForm controller={controller} userNames={info.userNames} initialUserName={userName} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  titles: { paddingHorizontal: SPACING.tiny },
});
