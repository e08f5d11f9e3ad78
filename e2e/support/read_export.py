"""Prints an exported ZIP as JSON, read with nothing but Python's standard library."""
import base64
import csv
import hashlib
import io
import json
import sys
import zipfile
from xml.etree import ElementTree

KML = {"": "http://www.opengis.net/kml/2.2"}

with zipfile.ZipFile(sys.argv[1]) as archive:
    # read() raises if an entry's CRC is wrong.
    entries = {entry: archive.read(entry) for entry in archive.infolist()}
    table = archive.read("photos.csv").decode("utf-8-sig")
    document = ElementTree.fromstring(archive.read("photos.kml"))

json.dump(
    {
        "entries": [
            {
                "name": entry.filename,
                "date": "%04d-%02d-%02dT%02d:%02d" % entry.date_time[:5],
                "sha256": hashlib.sha256(data).hexdigest(),
                "base64": base64.b64encode(data).decode(),
            }
            for entry, data in entries.items()
        ],
        "rows": list(csv.DictReader(io.StringIO(table, newline=""), strict=True)),
        "pins": [
            {
                "name": pin.findtext("name", None, KML),
                "time": pin.findtext("TimeStamp/when", None, KML),
                "coordinates": pin.findtext("Point/coordinates", None, KML),
                "caption": pin.findtext(".//Data[@name='caption']/value", None, KML),
            }
            for pin in document.iterfind(".//Placemark", KML)
        ],
    },
    sys.stdout,
)
