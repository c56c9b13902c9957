/* The app draws its own focus border around inputs. */
input:focus,
textarea:focus {
  outline: none;
}

/* Phones show no permanent scroll bars. */
* {
  scrollbar-width: none;
}
