// Jest draws whatever it is given. These find what a phone would drop or refuse.
import { StyleSheet, processColor } from 'react-native';
import STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const BROWSER_VALUE =
  /^(-?[\d.]+(px|r?em|d?v[hw])|(calc|min|max|var)\(.*|fixed|sticky|grid|block)$/;

const onlyWorksInBrowser = ([name, value]) =>
  !(name in STYLE_ATTRIBUTES) ||
  BROWSER_VALUE.test(value) ||
  (/color$/i.test(name) && processColor(value) === undefined);

const hostViews = (root) => root.findAll(({ type }) => typeof type === 'string');

export const browserOnlyStyles = (root) =>
  hostViews(root)
    .flatMap(({ props }) => Object.entries(StyleSheet.flatten(props.style) ?? {}))
    .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
    .filter(onlyWorksInBrowser);

export const textOutsideText = (root) =>
  hostViews(root)
    .filter(({ type }) => type !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
