import 'react-native-get-random-values';
import uuid from 'react-native-uuid';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** Left to itself the library uses Math.random, and a device id is a credential. */
export const newId = () => uuid.v4({ random: [...crypto.getRandomValues(new Uint8Array(16))] });
