/* The app draws its own focus border around inputs. */
input:focus,
textarea:focus {
  outline: none;
}

/* Phones show no permanent scroll bars. */
* {
  scrollbar-width: none;
}

/* A phone uses a switch's `thumbColor` in both states. The browser turns it teal when on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
