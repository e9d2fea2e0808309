version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: weekly
    # The Expo SDK decides the versions of React and every native module; upgrade them together with `expo install`.
    ignore:
      - dependency-name: '*expo*'
      - dependency-name: '*react-native*'
      - dependency-name: react
      - dependency-name: react-dom
      - dependency-name: react-test-renderer
  - package-ecosystem: cargo
    directory: /apps/server
    schedule:
      interval: weekly
