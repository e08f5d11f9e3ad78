import ExifReader from 'exifreader'

/** A JPEG's metadata as a library other than ours reads it. What the file does not hold is undefined. */
export function readExif(jpeg) {
    const { exif, gps } = ExifReader.load(Buffer.from(jpeg), { expanded: true })
    const ratio = (tag) => tag && tag.value[0] / tag.value[1]
    return {
        orientation: exif.Orientation?.value,
        text: exif.ImageDescription?.description,
        time:
            exif.DateTimeOriginal &&
            `${exif.DateTimeOriginal.description}${exif.OffsetTimeOriginal.description}`,
        gpsTime:
            exif.GPSTimeStamp &&
            `${exif.GPSDateStamp.description} ${exif.GPSTimeStamp.description}`,
        lat: gps?.Latitude,
        lon: gps?.Longitude,
        altitudeM: gps?.Altitude,
        accuracyM: ratio(exif.GPSHPositioningError),
        direction:
            exif.GPSImgDirection &&
            `${ratio(exif.GPSImgDirection)}${exif.GPSImgDirectionRef.value[0]}`,
        seconds: [exif.GPSLatitude, exif.GPSLongitude].map(
            (tag) => tag && tag.value[2][0] / tag.value[2][1],
        ),
    }
}
