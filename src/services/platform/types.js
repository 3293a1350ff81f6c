/**
 * What the app needs from a device. `x.js` provides it on phones and `x.web.js` in browsers.
 *
 * @typedef {object} Platform
 * @property {import('@react-native-async-storage/async-storage').AsyncStorage} storage The fan's own data.
 * @property {() => void} protectStorage Asks that it not be cleared to make room. May be refused.
 * @property {Files} files The content cache.
 * @property {Notifications} notifications
 * @property {Tabs} tabs
 * @property {import('../../api/fetchManifest').ContentSource} contentSource
 */

/**
 * A flat folder of text files that the OS neither purges nor backs up.
 *
 * @typedef {object} Files
 * @property {(name: string) => Promise<string | null>} read Null when there is no such file.
 * @property {(name: string, text: string) => Promise<void>} write A reader never sees half a file.
 * @property {(name: string) => Promise<void>} remove Resolves even if there is no such file.
 * @property {() => Promise<string[]>} list
 */

/**
 * `undecided` means that asking may still show the system's prompt, `denied` that only the
 * system's settings can allow it.
 *
 * @typedef {'granted' | 'undecided' | 'denied' | 'unsupported'} Permission
 */

/**
 * @typedef {object} PlannedNotification
 * @property {string} id Stable: scheduling the same id again replaces the earlier one.
 * @property {string} entryId
 * @property {string} title Plain text.
 * @property {string} body Plain text.
 * @property {number} fireAt Epoch milliseconds.
 */

/**
 * @typedef {object} Notifications
 * @property {boolean} ringsWhenClosed
 * @property {() => Promise<Permission>} getPermission Never prompts.
 * @property {() => Promise<Permission>} requestPermission
 * @property {(() => Promise<void>) | null} openSettings Null where an app can't open them.
 * @property {() => Promise<boolean>} isPunctual False while Android withholds exact alarms.
 * @property {() => Promise<void>} openPunctualitySettings
 * @property {() => Promise<string[]>} pendingIds
 * @property {(notification: PlannedNotification) => Promise<void>} schedule Rejects a past time.
 * @property {(id: string) => Promise<void>} cancel Cancels one that is pending.
 * @property {() => Promise<void>} cancelAll Cancels those pending and clears those shown.
 * @property {(listener: (entryId: string) => void) => () => void} onOpen Reports each tap once,
 *   including the one that launched the app. Returns a function that stops listening.
 */

/**
 * Other running copies of the app that share its storage. A phone has none.
 *
 * @typedef {object} Tabs
 * @property {<T>(name: string, work: () => Promise<T>) => Promise<T>} exclusively
 * @property {() => void} announceChange
 * @property {(listener: () => void) => () => void} onChange
 */

/**
 * Downloads, and a flat folder for them that is not backed up. It is no part of `Platform`, so that
 * a launch doesn't load it.
 *
 * @typedef {object} AssetFiles
 * @property {(address: string) => string} absolute A browser's manifest may be named by path alone.
 * @property {(url: string, watch: DownloadWatch) => Promise<Draft>} download A bare GET. Rejects, and
 *   leaves nothing, unless the status is 200 and the whole body came.
 * @property {(name: string) => Promise<string | null>} uriOf Good until the app closes. Null when
 *   there is no such file.
 * @property {(name: string) => Promise<void>} remove
 * @property {() => Promise<string[]>} list
 *
 * @typedef {object} DownloadWatch
 * @property {AbortSignal} signal
 * @property {(etag: string | null) => void} onHeaders May be skipped for a very quick download.
 * @property {(loaded: number, total: number) => void} onBytes `total` is 0 or less if unknown.
 *
 * @typedef {object} Draft A download that is not in the folder yet.
 * @property {number} size
 * @property {string | null} etag
 * @property {(start: number, end: number) => Promise<string>} read One character for each byte.
 * @property {(name: string) => Promise<void>} keep The name must be new.
 * @property {() => Promise<void>} discard Does nothing once it is kept. Never rejects.
 */

export {};
