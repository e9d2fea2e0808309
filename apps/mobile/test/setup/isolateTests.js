const { resetStores } = require('../storeRegistry');

jest.mock('zustand', () => require('../storeRegistry').createTrackedZustand(jest.requireActual('zustand')));

beforeEach(() => resetStores());
