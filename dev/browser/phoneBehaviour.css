/*
 * On a phone, a covered screen keeps its layout. The web stack sets `display: none` instead, under which FlashList
 * measures every row as 0 px high and mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The web switch has the shape of neither phone, and ignores `thumbColor` while it is on. This is the shape of iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > div:nth-of-type(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  & > div:nth-of-type(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    left: 0;
    background-color: white !important;
  }

  &:has(> input:checked) > div:nth-of-type(2) {
    left: 20px;
  }
}
