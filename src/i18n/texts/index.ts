import { access } from './access';
import { auth } from './auth';
import { bills } from './bills';
import { card } from './card';
import { common } from './common';
import { financing } from './financing';
import { giving } from './giving';
import { hajj } from './hajj';
import { history } from './history';
import { home } from './home';
import { invest } from './invest';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { payment } from './payment';
import { profile } from './profile';
import { qr } from './qr';
import { support } from './support';
import { transfer } from './transfer';
import { worship } from './worship';

/** Each text is an `{en, id}` pair. The `errors` of a feature are its texts for refusal codes. */
export const texts = {
  access,
  auth,
  bills,
  card,
  common,
  financing,
  giving,
  hajj,
  history,
  home,
  invest,
  notifications,
  onboarding,
  payment,
  profile,
  qr,
  support,
  transfer,
  worship,
};
