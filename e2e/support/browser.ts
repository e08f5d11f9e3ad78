import { chromium } from '@playwright/test'
import { existsSync } from 'node:fs'
import { createServer } from 'node:http'
import { delimiter, join } from 'node:path'
import serveFiles from 'serve-handler'

function chromiumOnPath() {
    const found = process.env.PATH.split(delimiter)
        .flatMap((folder) =>
            ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
                join(folder, name),
            ),
        )
        .find(existsSync)
    if (!found) throw new Error('Install Chromium and put it on the PATH.')
    return found
}

/** Chromium with a camera that shows `picture`, a JPEG named *.mjpeg. It can reach only this machine. */
export function launchOptions(picture) {
    return {
        executablePath: chromiumOnPath(),
        args: [
            '--use-fake-device-for-media-stream',
            ...(picture
                ? [`--use-file-for-fake-video-capture=${picture}`]
                : []),
            '--enable-features=GenericSensorExtraClasses',
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        ],
    }
}

export const launchBrowser = (picture) =>
    chromium.launch(launchOptions(picture))

/** Serves a single-page build on a free port. */
export async function serveBuild(folder = join(__dirname, '../../dist')) {
    const server = createServer((request, response) =>
        serveFiles(request, response, {
            public: folder,
            rewrites: [{ source: '**', destination: '/index.html' }],
        }),
    )
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve))
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        close: () => {
            server.closeAllConnections()
            server.close()
        },
    }
}
