/**
 * A starter list of well-known halls. It is model-written, from memory: a test checks each against
 * its city, nothing has checked the street, and so the app shows the address to be confirmed.
 */
const LIST = `
Royal Albert Hall|Kensington Gore, London SW7 2AP|London|GB|51.5009|-0.1774
Barbican Centre|Silk Street, London EC2Y 8DS|London|GB|51.5202|-0.0938
Roundhouse|Chalk Farm Road, London NW1 8EH|London|GB|51.5432|-0.1519
O2 Academy Brixton|211 Stockwell Road, London SW9 9SL|London|GB|51.4651|-0.1149
Eventim Apollo|45 Queen Caroline Street, London W6 9QH|London|GB|51.4908|-0.2245
Barrowland Ballroom|244 Gallowgate, Glasgow G4 0TT|Glasgow|GB|55.8553|-4.2367
Usher Hall|Lothian Road, Edinburgh EH1 2EA|Edinburgh|GB|55.9473|-3.2052
Bridgewater Hall|Lower Mosley Street, Manchester M2 3WS|Manchester|GB|53.4753|-2.2458
3Olympia Theatre|72 Dame Street, Dublin 2|Dublin|IE|53.3444|-6.2661
L’Olympia|28 boulevard des Capucines, 75009 Paris|Paris|FR|48.8702|2.3283
Bataclan|50 boulevard Voltaire, 75011 Paris|Paris|FR|48.8631|2.3708
La Cigale|120 boulevard de Rochechouart, 75018 Paris|Paris|FR|48.8823|2.3402
Philharmonie de Paris|221 avenue Jean-Jaurès, 75019 Paris|Paris|FR|48.8916|2.3939
Théâtre du Châtelet|1 place du Châtelet, 75001 Paris|Paris|FR|48.8578|2.3464
Odéon-Théâtre de l’Europe|Place de l’Odéon, 75006 Paris|Paris|FR|48.8495|2.3387
Halle Tony Garnier|20 place Docteurs Charles et Christophe Mérieux, 69007 Lyon|Lyon|FR|45.7308|4.8250
Palais des Papes|Place du Palais, 84000 Avignon|Avignon|FR|43.9508|4.8075
Ancienne Belgique|Boulevard Anspach 110, 1000 Brussels|Brussels|BE|50.8473|4.3488
Paradiso|Weteringschans 6-8, 1017 SG Amsterdam|Amsterdam|NL|52.3622|4.8838
Concertgebouw|Concertgebouwplein 10, 1071 LN Amsterdam|Amsterdam|NL|52.3563|4.8791
TivoliVredenburg|Vredenburgkade 11, 3511 WC Utrecht|Utrecht|NL|52.0924|5.1130
Berliner Philharmonie|Herbert-von-Karajan-Straße 1, 10785 Berlin|Berlin|DE|52.5100|13.3698
Tempodrom|Möckernstraße 10, 10963 Berlin|Berlin|DE|52.5016|13.3812
Elbphilharmonie|Platz der Deutschen Einheit 4, 20457 Hamburg|Hamburg|DE|53.5413|9.9841
Gewandhaus|Augustusplatz 8, 04109 Leipzig|Leipzig|DE|51.3379|12.3805
Musikverein|Musikvereinsplatz 1, 1010 Vienna|Vienna|AT|48.2005|16.3727
Burgtheater|Universitätsring 2, 1010 Vienna|Vienna|AT|48.2103|16.3614
Tonhalle Zürich|Claridenstrasse 7, 8002 Zürich|Zürich|CH|47.3660|8.5378
Victoria Hall|Rue du Général-Dufour 14, 1204 Geneva|Geneva|CH|46.2014|6.1411
Teatro alla Scala|Via Filodrammatici 2, 20121 Milan|Milan|IT|45.4675|9.1894
Teatro La Fenice|Campo San Fantin 1965, 30124 Venice|Venice|IT|45.4337|12.3339
Palau de la Música Catalana|Carrer del Palau de la Música 4-6, 08003 Barcelona|Barcelona|ES|41.3876|2.1753
Teatro Real|Plaza de Isabel II, 28013 Madrid|Madrid|ES|40.4183|-3.7106
Coliseu dos Recreios|Rua das Portas de Santo Antão 96, 1150-269 Lisbon|Lisbon|PT|38.7167|-9.1401
Rudolfinum|Alšovo nábřeží 12, 110 00 Prague|Prague|CZ|50.0899|14.4155
Vega|Enghavevej 40, 1674 Copenhagen|Copenhagen|DK|55.6680|12.5440
Konserthuset Stockholm|Hötorget 8, 111 57 Stockholm|Stockholm|SE|59.3350|18.0632
Carnegie Hall|881 Seventh Avenue, New York, NY 10019|New York|US|40.7651|-73.9799
Radio City Music Hall|1260 Sixth Avenue, New York, NY 10020|New York|US|40.7600|-73.9800
Apollo Theater|253 West 125th Street, New York, NY 10027|New York|US|40.8100|-73.9501
9:30 Club|815 V Street NW, Washington, DC 20001|Washington|US|38.9180|-77.0237
Ryman Auditorium|116 Rep. John Lewis Way North, Nashville, TN 37219|Nashville|US|36.1613|-86.7785
The Chicago Theatre|175 North State Street, Chicago, IL 60601|Chicago|US|41.8855|-87.6272
First Avenue|701 North First Avenue, Minneapolis, MN 55403|Minneapolis|US|44.9786|-93.2760
Hollywood Bowl|2301 North Highland Avenue, Los Angeles, CA 90068|Los Angeles|US|34.1122|-118.3391
The Fillmore|1805 Geary Boulevard, San Francisco, CA 94115|San Francisco|US|37.7840|-122.4331
Massey Hall|178 Victoria Street, Toronto, ON M5B 1T7|Toronto|CA|43.6540|-79.3790
Place des Arts|175 rue Sainte-Catherine Ouest, Montréal, QC H2X 1Y9|Montréal|CA|45.5083|-73.5665
Teatro Colón|Cerrito 628, C1010 Buenos Aires|Buenos Aires|AR|-34.6011|-58.3831
Nippon Budokan|2-3 Kitanomaru Koen, Chiyoda, Tokyo 102-8321|Tokyo|JP|35.6933|139.7499
Sydney Opera House|Bennelong Point, Sydney NSW 2000|Sydney|AU|-33.8568|151.2153`;

export const venues = LIST.trim()
  .split('\n')
  .map((line) => {
    const [name = '', address = '', city = '', country = '', lat, lng] = line.split('|');
    return { name, address, city, country, lat: Number(lat), lng: Number(lng) };
  });
