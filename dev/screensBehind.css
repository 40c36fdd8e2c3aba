/* On a phone, a screen behind another keeps its layout. In a browser it gets `display: none`, so
   its list finds rows of no height and draws them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
