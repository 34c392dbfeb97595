/* Keeps the browser preview close to a phone: its width, its typeface, no outline on inputs. */
#root {
  max-width: 430px;
  margin: 0 auto;
}

[dir='auto'],
input,
textarea {
  font-family: -apple-system, Inter, 'Noto Sans CJK JP', sans-serif;
  outline: none;
}

/* A phone's multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
