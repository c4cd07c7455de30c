/* A native multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
