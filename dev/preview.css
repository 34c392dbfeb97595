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

/* iOS's standard line break strategy leaves no word alone on the last line. */
[dir='auto'] {
  text-wrap-style: pretty;
}

/* A phone's list keeps its offset when content above the viewport changes. */
* {
  overflow-anchor: none;
}

/*
 * A phone keeps the layout of a covered screen. The web navigator sets `display: none`, under which
 * a virtual list measures as empty and loses its offset.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * html2canvas finds a font's baseline with an inline image, which Tailwind's reset makes a block.
 * Its result is also 1 pixel too low, which clips the descenders on a share card.
 */
body > div > span + img {
  display: inline;
  position: relative;
  top: -1px;
}

/* A phone's multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web's Switch ignores thumbColor while it is on. These rules draw a phone's switch. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}
div:has(+ div + input[role='switch']) {
  height: 100% !important;
  border-radius: 15px !important;
}
div:has(+ input[role='switch']) {
  top: 5px;
  background-color: white !important;
  transform: translateX(5px) scale(1.3) !important;
}
div:has(+ input[role='switch']:checked) {
  transform: translateX(-5px) scale(1.3) !important;
}
