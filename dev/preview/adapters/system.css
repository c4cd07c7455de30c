/* react-native-web ignores a Switch's thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
