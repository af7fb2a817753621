/** Fills the browser's real localStorage quota, except for `freeLength` characters. */
export function fillStorage(page, freeLength = 0) {
  return page.evaluate((reservedLength) => {
    let filler = '';
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      const candidate = filler + 'x'.repeat(length);
      try {
        localStorage.setItem('filler', candidate);
        filler = candidate;
      } catch {
        // The quota is exceeded, so the next iteration adds half as much.
      }
    }
    localStorage.setItem('filler', filler.slice(reservedLength));
  }, freeLength);
}

export function readLocalStorage(page) {
  return page.evaluate(() => ({ ...localStorage, filler: undefined }));
}
