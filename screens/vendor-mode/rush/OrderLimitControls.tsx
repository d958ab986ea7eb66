import { memo, useState } from 'react';
import { View } from 'react-native';
import { FIELDS } from '@trundle/shared/fields';
import { LIMITS } from '@trundle/shared/limits';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useTryMutation } from '../../../hooks/vendor-mode/useTryMutation';
import { useOwnVendorQuery, useSetRushMutation } from '../../../store/vendor-mode/ownVendorApi';
import { countOf } from '../../../utils/countOf';
import PausedBanner from '../PausedBanner';
import CountSheet from './CountSheet';

const PAUSE_MINUTES = [10, 20, 45];

function OrderLimitControls() {
  const limit = useOwnVendorQuery(undefined, { refetchOnMountOrArgChange: true }).data
    ?.ordersPerSlot;
  const [setRush, { isLoading, originalArgs }] = useSetRushMutation();
  const [isLimitSheetOpen, setLimitSheetOpen] = useState(false);
  const tryMutation = useTryMutation();
  const isPausing = isLoading && !!originalArgs?.pauseMinutes;

  return (
    <>
      <RowGroup>
        <Row
          title="Pause new orders"
          detail={isPausing ? 'Pausing…' : 'They start again by themselves.'}
        >
          <View className="mt-2 flex-row flex-wrap gap-1.5">
            {PAUSE_MINUTES.map(pauseMinutes => (
              <Button
                key={pauseMinutes}
                label={`${pauseMinutes} min`}
                spokenLabel={`Pause for ${pauseMinutes} minutes`}
                look="secondary"
                size="small"
                disabled={isLoading}
                onPress={() => tryMutation(setRush({ pauseMinutes }), "We couldn't pause orders")}
                className="grow"
              />
            ))}
          </View>
        </Row>
        {limit !== undefined && (
          <Row
            title="Orders per slot"
            detail={
              limit
                ? `Up to ${countOf(limit, 'order')} every ${LIMITS.slotMinutes} minutes`
                : 'No limit'
            }
            onPress={() => setLimitSheetOpen(true)}
          />
        )}
      </RowGroup>
      <PausedBanner />
      {isLimitSheetOpen && (
        <CountSheet
          title="Orders per slot"
          label={`Orders every ${LIMITS.slotMinutes} minutes`}
          hint="When a ready time is full, customers pick another."
          clearLabel="No limit"
          rule={FIELDS.ordersPerSlot}
          value={limit ?? null}
          onSave={ordersPerSlot => setRush({ ordersPerSlot }).unwrap()}
          onClose={() => setLimitSheetOpen(false)}
        />
      )}
    </>
  );
}

export default memo(OrderLimitControls);
