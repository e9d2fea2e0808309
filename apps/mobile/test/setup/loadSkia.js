// Jest awaits a setup file that exports a function.
module.exports = require('@scribloop/dev/skia/loadNodeCanvasKit').loadNodeCanvasKit;
