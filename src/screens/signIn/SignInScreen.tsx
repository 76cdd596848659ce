import { observer } from 'mobx-react-lite';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddress } from '../../domain/connection/address';
import { SESSION_END_MESSAGES } from '../../domain/connection/sessionEnd';
import { isApiError } from '../../domain/errors/ApiError';
import { SECOND_MS } from '../../domain/time';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { SignedOutScreenProps } from '../routes';
import { MobileDataHint } from '../shared/discovery/MobileDataHint';
import { OtherAddressOffer } from '../shared/discovery/OtherAddressOffer';
import { LoadStatus } from '../shared/loading/LoadStatus';
import { useAppStores } from '../shared/storeContexts';
import { SignInForm } from './SignInForm';

/** Keeps the user list current, and detects a controller that has moved. */
const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

export const SignInScreen = observer(function SignInScreen({
  navigation,
  route,
}: SignedOutScreenProps<'SignIn'>) {
  const { controller, userName, reason, hasUnconfirmedWrite } = route.params;
  const { authenticationStore } = useAppStores();
  const infoResource = useMemo(
    () => authenticationStore.createInfoResource(controller),
    [authenticationStore, controller],
  );
  useEffect(() => {
    void infoResource.loadValue();
    const timer = setInterval(() => void infoResource.refreshValue(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [infoResource]);

  const { value: info, error } = infoResource;
  return (
    <Screen>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {controller.name}
        </Text>
        <Text variant="detail" color="secondaryText">
          {formatAddress(controller)}
        </Text>
      </View>
      {reason && <Banner severity="warning" {...SESSION_END_MESSAGES[reason]} />}
      {hasUnconfirmedWrite && (
        <Banner
          severity="critical"
          title="Your last change was not confirmed"
          detail="Sign in and check it."
        />
      )}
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
