import { useRef, useState } from 'react';
import type { Profile } from '@trundle/shared/api/account';
import { useToast } from '../components/Toast';
import { asFailure } from '../services/http';
import { useEditProfileMutation } from '../store/accountApi';

type Settings = Pick<Profile, 'nearbyAlerts' | 'alertRadiusKm'>;

/** Each change shows at once and is sent in its turn. One that fails is rolled back with a message. */
export function useAlertSettings(saved: Settings) {
  const toast = useToast();
  const [editProfile] = useEditProfileMutation();
  const [unsaved, setUnsaved] = useState<Partial<Settings>>();
  const lastTurn = useRef(Promise.resolve());

  function change(edit: Partial<Settings>) {
    setUnsaved(earlier => ({ ...earlier, ...edit }));
    const turn = lastTurn.current.then(async () => {
      const { error } = await editProfile(edit);
      if (error) toast({ message: `We couldn't change your alerts. ${asFailure(error).message}` });
      if (lastTurn.current === turn) setUnsaved(undefined);
    });
    lastTurn.current = turn;
  }

  return { ...saved, ...unsaved, change };
}
