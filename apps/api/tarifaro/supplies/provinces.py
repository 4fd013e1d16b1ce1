"""The latitude and longitude of each province's capital, by the first two postcode digits."""

PROVINCE_CAPITALS = {
    "01": (42.85, -2.67),  # Vitoria-Gasteiz
    "02": (39.00, -1.85),  # Albacete
    "03": (38.34, -0.49),  # Alicante
    "04": (36.84, -2.46),  # Almería
    "05": (40.66, -4.70),  # Ávila
    "06": (38.88, -6.97),  # Badajoz
    "07": (39.57, 2.65),  # Palma
    "08": (41.38, 2.17),  # Barcelona
    "09": (42.34, -3.72),  # Burgos
    "10": (39.48, -6.37),  # Cáceres
    "11": (36.53, -6.29),  # Cádiz
    "12": (39.99, -0.04),  # Castelló de la Plana
    "13": (38.98, -3.93),  # Ciudad Real
    "14": (37.89, -4.77),  # Córdoba
    "15": (43.37, -8.40),  # A Coruña
    "16": (40.07, -2.13),  # Cuenca
    "17": (41.98, 2.82),  # Girona
    "18": (37.18, -3.60),  # Granada
    "19": (40.63, -3.17),  # Guadalajara
    "20": (43.31, -1.98),  # Donostia
    "21": (37.26, -6.96),  # Huelva
    "22": (42.14, -0.41),  # Huesca
    "23": (37.77, -3.79),  # Jaén
    "24": (42.60, -5.57),  # León
    "25": (41.61, 0.65),  # Lleida
    "26": (42.47, -2.45),  # Logroño
    "27": (43.01, -7.56),  # Lugo
    "28": (40.43, -3.68),  # Madrid
    "29": (36.72, -4.42),  # Málaga
    "30": (37.99, -1.13),  # Murcia
    "31": (42.82, -1.64),  # Pamplona
    "32": (42.34, -7.86),  # Ourense
    "33": (43.37, -5.85),  # Oviedo
    "34": (42.01, -4.53),  # Palencia
    "35": (28.10, -15.41),  # Las Palmas de Gran Canaria
    "36": (42.43, -8.64),  # Pontevedra
    "37": (40.96, -5.66),  # Salamanca
    "38": (28.47, -16.25),  # Santa Cruz de Tenerife
    "39": (43.46, -3.81),  # Santander
    "40": (40.95, -4.12),  # Segovia
    "41": (37.39, -6.00),  # Sevilla
    "42": (41.77, -2.47),  # Soria
    "43": (41.12, 1.25),  # Tarragona
    "44": (40.34, -1.11),  # Teruel
    "45": (39.86, -4.02),  # Toledo
    "46": (39.47, -0.38),  # Valencia
    "47": (41.65, -4.73),  # Valladolid
    "48": (43.26, -2.93),  # Bilbao
    "49": (41.51, -5.74),  # Zamora
    "50": (41.65, -0.88),  # Zaragoza
    "51": (35.89, -5.31),  # Ceuta
    "52": (35.29, -2.94),  # Melilla
}
