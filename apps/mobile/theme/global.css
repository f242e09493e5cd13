@tailwind base;
@tailwind components;
@tailwind utilities;

/* A covered screen keeps its layout, or its list would measure nothing and lose its place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
