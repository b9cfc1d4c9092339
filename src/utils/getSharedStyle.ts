import { StyleSheet, type TextStyle } from 'react-native';

const stylesByProperty: { [Property in keyof TextStyle]?: Map<unknown, TextStyle> } = {};

/**
 * Returns the same registered style for the same `property` and `value`. The renderer skips an
 * unchanged style, where it would process an inline one again. `value` must come from a small set.
 */
export function getSharedStyle<Property extends keyof TextStyle>(
  property: Property,
  value: TextStyle[Property],
): Pick<TextStyle, Property> | undefined {
  if (value === undefined) return undefined;
  const styles = (stylesByProperty[property] ??= new Map());
  if (!styles.has(value))
    styles.set(value, StyleSheet.create({ style: { [property]: value } }).style);
  return styles.get(value);
}
