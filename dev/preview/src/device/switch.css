/* react-native-web draws Switch as a track, a thumb and an input. These rules give it the size of the OS control. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(+ div + input[role='switch']) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(+ input[role='switch']) {
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 2px 0 0 !important;
  background: #fff !important;
  box-shadow: 0 2px 4px #00000026 !important;
}

div:has(+ input[role='switch']:checked) {
  left: 22px !important;
}
