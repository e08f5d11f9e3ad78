// The real one needs Reanimated's UI thread. A browser test does the swiping.
export default ({ children }) => children
