/*
 * On a phone, a covered screen keeps its layout. The web stack sets `display: none` instead, under which FlashList
 * measures every row as 0 px high and mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * On iOS, a closing modal blocks touches. The web modal lets them through, and then cancels a long press that has
 * started when it moves the focus back.
 */
[aria-modal='true'] {
  pointer-events: auto;
}
