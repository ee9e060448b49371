import { createWordSet } from '../../text/createWordSet';

/** Words of a page that asks you to sign in, pay or confirm. Lowercase and without accents. */
export const ACTION_WORDS = createWordSet(`
  login log logon signin sign signon account accounts id password verify verification confirm confirmation
  authenticate authentication identity secure security update billing payment pay checkout unlock restore
  recover recovery suspended locked limited banking wallet connect redelivery fee refund
  anmelden anmeldung einloggen loggen konto connexion connectez connecter identifiez identification compte
  iniciar inicia sesion cuenta entrar sessao conta acesse accedi accesso inloggen aanmelden zaloguj logowanie
  zahlung bezahlen paiement payer pago pagar pagamento betalen betaling
`);

/** Words that add no subject of their own to such a heading. "With" is absent: "Sign in with Google" claims nothing. */
export const FILLER_WORDS = createWordSet(`
  a an the to in into on up or and of for your you my our please now here welcome back continue enter use view manage access
  is has been required page home portal online official center centre service services customer
  member user client personal business information info details method card email mail webmail web app mobile
  bank delivery package parcel shipment address tracking results com www inc ltd
  sie sich bei ein ihr ihrem mein willkommen oder vous votre mon se ou bienvenue espace en su tu mi o de
  na sua no al il tuo bij je uw mijn do
`);

/** "Sign in" and "account" in Japanese, Chinese and Korean, which join them to the name without a space. */
export const UNSPACED_ACTION_PATTERN = /に?(?:サインイン|ログイン)|アカウント|登录|登入|登錄|로그인/g;
