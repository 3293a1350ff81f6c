export const AR_CORE_NOTICE =
  'The AR camera uses Google Play Services for AR (ARCore). It is Google’s service, under Google’s privacy policy, and it collects device identifiers and diagnostics.';

export const GOOGLE_PRIVACY_POLICY = 'https://policies.google.com/privacy';
