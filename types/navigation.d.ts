declare namespace ReactNavigation {
  interface RootParamList {
    Onboarding: undefined;
    Home: undefined;
    Mascot: undefined;
    Calendar: undefined;
    Favourite: undefined;
    Settings: undefined;
    Licences: undefined;
  }
}
